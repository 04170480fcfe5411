// The package's index would add its TLS, SSH and X.509 modules to the bundle.
import forge from 'node-forge/lib/forge';
import 'node-forge/lib/asn1';
import 'node-forge/lib/md.all';
import 'node-forge/lib/pbe';

export { forge };
