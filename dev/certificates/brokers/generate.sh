#!/bin/sh
# Regenerates the test certificates in this directory. Needs OpenSSL 3.
# The keys are public: they protect nothing but loopback test brokers.
set -eu

output_directory=$(cd "$(dirname "$0")" && pwd)
work_directory=$(mktemp -d)
trap 'rm -rf "$work_directory"' EXIT
cd "$work_directory"

VALID='20240101000000Z 21240101000000Z'
EXPIRED='20200101000000Z 20210101000000Z'
CA='basicConstraints=critical,CA:TRUE
keyUsage=critical,keyCertSign,cRLSign'
SERVER='basicConstraints=CA:FALSE
extendedKeyUsage=serverAuth'
CLIENT='basicConstraints=CA:FALSE
extendedKeyUsage=clientAuth'
LOOPBACK_SERVER="$SERVER
subjectAltName=DNS:localhost,IP:127.0.0.1,IP:::1"

# `openssl ca` is the only command of OpenSSL 3.0 that takes fixed dates.
touch index.txt
cat >ca.cnf <<'EOF'
[ca]
default_ca = test_ca
[test_ca]
database = index.txt
new_certs_dir = .
rand_serial = yes
unique_subject = no
default_md = sha256
policy = subject_policy
[subject_policy]
organizationName = supplied
commonName = supplied
EOF

# Writes NAME.key and NAME.crt. An ISSUER equal to NAME makes the certificate self-signed.
issue_certificate() {
  name=$1 issuer=$2 key_algorithm=$3 common_name=$4 validity=$5 extensions=$6
  key_option=ec_paramgen_curve:P-256
  if [ "$key_algorithm" = RSA ]; then key_option=rsa_keygen_bits:2048; fi
  signer="-cert $issuer.crt"
  if [ "$issuer" = "$name" ]; then signer=-selfsign; fi

  openssl genpkey -quiet -algorithm "$key_algorithm" -pkeyopt "$key_option" -out "$name.key"
  openssl req -new -key "$name.key" -subj "/O=Topicscope Test/CN=$common_name" -out "$name.csr"
  echo "$extensions" >extensions.cnf
  openssl ca -batch -notext -config ca.cnf $signer -keyfile "$issuer.key" -extfile extensions.cnf \
    -startdate "${validity% *}" -enddate "${validity#* }" -in "$name.csr" -out "$name.crt"
}

# Writes NAME.p12 in the 3DES/SHA-1 form that the app hands to a socket.
export_identity() {
  name=$1
  shift
  openssl pkcs12 -export -in "$name.crt" -inkey "$name.key" "$@" -passout pass:topicscope \
    -keypbe PBE-SHA1-3DES -certpbe PBE-SHA1-3DES -macalg sha1 -out "$name.p12"
}

issue_certificate ca ca RSA 'Topicscope Test CA' "$VALID" "$CA"
issue_certificate other-ca other-ca EC 'Topicscope Other CA' "$VALID" "$CA"
issue_certificate intermediate-ca ca EC 'Topicscope Intermediate CA' "$VALID" "$CA"

issue_certificate server ca RSA localhost "$VALID" "$LOOPBACK_SERVER"
issue_certificate server-intermediate intermediate-ca EC localhost "$VALID" "$LOOPBACK_SERVER"
issue_certificate server-expired ca EC localhost "$EXPIRED" "$LOOPBACK_SERVER"
issue_certificate server-common-name ca EC localhost "$VALID" "$SERVER"
issue_certificate server-other-name ca EC broker.test "$VALID" "$SERVER
subjectAltName=DNS:broker.test"
issue_certificate server-self-signed server-self-signed EC 'Home broker' "$VALID" "$SERVER"
# An ordinary client certificate must not be able to issue a server certificate.
issue_certificate client-rsa ca RSA client-rsa "$VALID" "$CLIENT"
issue_certificate server-issued-by-client client-rsa EC localhost "$VALID" "$LOOPBACK_SERVER"

issue_certificate client-ec ca EC client-ec "$VALID" "$CLIENT"
issue_certificate client-intermediate intermediate-ca EC client-intermediate "$VALID" "$CLIENT"
issue_certificate client-expired ca EC client-expired "$EXPIRED" "$CLIENT"
issue_certificate client-other-ca other-ca EC client-other-ca "$VALID" "$CLIENT"

export_identity client-rsa -certfile ca.crt
export_identity client-ec
export_identity client-intermediate -certfile intermediate-ca.crt
export_identity client-expired
export_identity client-other-ca

# A server's file holds the chain that it sends.
cat intermediate-ca.crt >>server-intermediate.crt
cat client-rsa.crt >>server-issued-by-client.crt

rm ca.key other-ca.key intermediate-ca.key
chmod 644 ./*.crt ./*.key ./*.p12
cp ./*.crt ./*.key ./*.p12 "$output_directory"
