import { fromByteArray } from 'base64-js'
import { request } from './client'

/** As a data address, since an image in a browser cannot send the token itself. */
export async function fetchJpeg(path: string) {
  const jpeg = await request({ path, read: (response) => response.arrayBuffer() })
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(jpeg))}`
}
