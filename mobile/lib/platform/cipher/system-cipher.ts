import { CLIP_TAG_BYTES, type ChunkCipher } from '@homecam/protocol'
import { aesDecryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'

export async function systemDecrypter(key: Uint8Array): Promise<ChunkCipher> {
  const imported = await AESEncryptionKey.import(key)
  return (nonce, chunk) =>
    aesDecryptAsync(AESSealedData.fromParts(nonce, chunk, CLIP_TAG_BYTES), imported)
}
