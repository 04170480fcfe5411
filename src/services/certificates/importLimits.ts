export const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;

/** Admits an operating system's whole bundle of root certificates. */
export const MAX_CERTIFICATE_COUNT = 250;

/** Key derivation blocks the JavaScript thread. OpenSSL uses 2,048 iterations and keytool 10,000. */
export const MAX_ITERATION_COUNT = 100_000;
