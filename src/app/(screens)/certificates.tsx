export { CertificatesScreen as default } from '../../components/certificates/CertificatesScreen';
