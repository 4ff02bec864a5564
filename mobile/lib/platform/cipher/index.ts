export { systemDecrypter as decrypterFor } from './system-cipher'
