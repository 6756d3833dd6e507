import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** Apple receives only `nonce`, so an intercepted identity token is useless without the secret. */
export async function generateNonce(): Promise<{ nonce: string; nonceSecret: string }> {
  const nonceSecret = randomUUID();
  return { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSecret), nonceSecret };
}
