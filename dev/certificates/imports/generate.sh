#!/bin/sh
# Writes the import fixtures beside this script. Needs OpenSSL 3 with its legacy provider.
# The output is committed, so that `npm test` needs no OpenSSL. These keys protect nothing.
set -eu
cd "$(dirname "$0")"

VALIDITY_DAYS=36500
PASSPHRASE=correct-horse
NON_ASCII_PASSPHRASE='Grüße-密码-🔑'
scratch_directory=$(mktemp -d)
trap 'rm -r "$scratch_directory"' EXIT

generate_rsa_key() { openssl genpkey -quiet -algorithm RSA -pkeyopt rsa_keygen_bits:2048 -out "$1"; }
generate_ec_key() { openssl genpkey -algorithm EC -pkeyopt "ec_paramgen_curve:${2:-P-256}" -out "$1"; }

# Usage: create_self_signed NAME KEY SUBJECT [OPTION...]
create_self_signed() {
  name=$1 key=$2 subject=$3
  shift 3
  openssl req -x509 -utf8 -key "$key" -subj "$subject" -days $VALIDITY_DAYS -out "$name.pem" "$@"
}

# Usage: issue_certificate NAME KEY SUBJECT ISSUER DAYS EXTENSIONS
issue_certificate() {
  printf '%s\n' "$6" > "$scratch_directory/extensions"
  openssl req -new -utf8 -key "$2" -subj "$3" |
    openssl x509 -req -CA "$4.pem" -CAkey "$scratch_directory/$4.key" -days "$5" \
      -extfile "$scratch_directory/extensions" -out "$1.pem"
}

# Usage: export_pkcs12 NAME CLIENT PASSPHRASE [OPTION...]
export_pkcs12() {
  name=$1 client=$2 passphrase=$3
  shift 3
  openssl pkcs12 -export -in "$client.pem" -inkey "$client.key" -passout "pass:$passphrase" -out "$name.p12" "$@"
}

# Certificate authorities
generate_rsa_key "$scratch_directory/ca-rsa.key"
generate_ec_key "$scratch_directory/ca-ec.key" P-384
generate_ec_key "$scratch_directory/intermediate.key"
openssl genpkey -algorithm ED25519 -out client-ed25519.key
create_self_signed ca-rsa "$scratch_directory/ca-rsa.key" '/C=DE/O=Plant/CN=Plant Root CA'
create_self_signed ca-ec "$scratch_directory/ca-ec.key" '/O=Müller GmbH/CN=Prüfstand 認証局'
create_self_signed client-ed25519 client-ed25519.key '/CN=Edwards'
issue_certificate intermediate "$scratch_directory/intermediate.key" '/O=Plant/CN=Plant Device CA' ca-rsa \
  $VALIDITY_DAYS 'basicConstraints=critical,CA:true'
openssl x509 -in ca-rsa.pem -outform DER -out ca-rsa.der
openssl x509 -in ca-ec.pem -outform DER -out ca-ec.der
openssl x509 -in ca-rsa.pem -text -out ca-with-text.pem
openssl x509 -in ca-rsa.pem -addtrust serverAuth -trustout -out ca-trusted.pem
cat ca-rsa.pem ca-ec.pem > ca-bundle.pem
openssl crl2pkcs7 -nocrl -certfile ca-bundle.pem -outform DER -out ca-bundle.p7b
openssl crl2pkcs7 -nocrl -certfile ca-bundle.pem -out ca-bundle-pkcs7.pem

# Servers
server_key=$scratch_directory/server.key
generate_ec_key "$server_key"
issue_certificate server "$server_key" '/CN=edge.plant.example' ca-rsa $VALIDITY_DAYS \
  'subjectAltName=DNS:edge.plant.example,DNS:*.line.plant.example,IP:192.0.2.7,IP:2001:db8::7'
issue_certificate server-other-name "$server_key" '/CN=edge.plant.example' ca-rsa $VALIDITY_DAYS \
  'subjectAltName=DNS:other.plant.example'
issue_certificate server-common-name "$server_key" '/CN=edge.plant.example' ca-rsa $VALIDITY_DAYS ''
issue_certificate server-common-name-ip "$server_key" '/CN=192.0.2.7' ca-rsa $VALIDITY_DAYS ''

# Clients
generate_rsa_key client-rsa.key
generate_ec_key client-ec.key
generate_ec_key client-p384.key P-384
generate_ec_key client-p521.key P-521
issue_certificate client-rsa client-rsa.key '/O=Plant/CN=press-02' intermediate $VALIDITY_DAYS 'extendedKeyUsage=clientAuth'
issue_certificate client-ec client-ec.key '/O=Plant/CN=sensor-17' intermediate $VALIDITY_DAYS 'extendedKeyUsage=clientAuth'
issue_certificate client-p384 client-p384.key '/CN=sensor-384' intermediate $VALIDITY_DAYS 'extendedKeyUsage=clientAuth'
issue_certificate client-p521 client-p521.key '/CN=sensor-521' intermediate $VALIDITY_DAYS 'extendedKeyUsage=clientAuth'
issue_certificate client-expired client-ec.key '/O=Plant/CN=gateway-old' intermediate -1 'extendedKeyUsage=clientAuth'
cat intermediate.pem ca-rsa.pem > client-chain.pem

# Private key encodings
openssl rsa -in client-rsa.key -traditional -out client-rsa-pkcs1.key
openssl rsa -in client-rsa.key -traditional -outform DER -out client-rsa-pkcs1.der
openssl rsa -in client-rsa.key -traditional -aes256 -passout pass:$PASSPHRASE -out client-rsa-pkcs1-aes.key
openssl rsa -in client-rsa.key -traditional -des3 -passout pass:$PASSPHRASE -out client-rsa-pkcs1-3des.key
openssl pkcs8 -topk8 -in client-rsa.key -passout pass:$PASSPHRASE -out client-rsa-pkcs8-aes.key
openssl pkcs8 -topk8 -in client-rsa.key -v2 des3 -passout pass:$PASSPHRASE -out client-rsa-pkcs8-3des.key
{ openssl ecparam -name prime256v1; openssl ec -in client-ec.key; } > client-ec-sec1.key
openssl ec -in client-ec.key -no_public -out client-ec-sec1-no-public.key
openssl ec -in client-ec.key -aes128 -passout "pass:$NON_ASCII_PASSPHRASE" -out client-ec-sec1-aes-non-ascii.key
openssl pkcs8 -topk8 -in client-ec.key -nocrypt -outform DER -out client-ec-pkcs8.der
openssl pkcs8 -topk8 -in client-ec.key -passout "pass:$NON_ASCII_PASSPHRASE" -out client-ec-pkcs8-aes-non-ascii.key
openssl pkcs8 -topk8 -in client-ec.key -scrypt -passout pass:$PASSPHRASE -out client-ec-pkcs8-scrypt.key
openssl pkey -in client-rsa.key -pubout -out client-rsa-public.key
openssl req -new -key client-rsa.key -subj '/CN=press-02' -out client-rsa.csr

# PKCS#12 containers
export_pkcs12 rsa-default client-rsa $PASSPHRASE -certfile client-chain.pem
export_pkcs12 rsa-legacy client-rsa $PASSPHRASE -legacy -certfile client-chain.pem
export_pkcs12 ec-default client-ec $PASSPHRASE -certfile client-chain.pem
export_pkcs12 ec-legacy client-ec $PASSPHRASE -legacy
export_pkcs12 ec-default-empty client-ec ''
export_pkcs12 ec-legacy-empty client-ec '' -legacy
export_pkcs12 ec-default-non-ascii client-ec "$NON_ASCII_PASSPHRASE"
export_pkcs12 ec-legacy-non-ascii client-ec "$NON_ASCII_PASSPHRASE" -legacy
export_pkcs12 ec-unencrypted client-ec '' -keypbe NONE -certpbe NONE -nomac
export_pkcs12 ec-no-mac client-ec $PASSPHRASE -nomac
export_pkcs12 ec-many-iterations client-ec $PASSPHRASE -iter 2000000
openssl pkcs12 -export -nokeys -in ca-rsa.pem -passout pass:$PASSPHRASE -out no-key.p12
