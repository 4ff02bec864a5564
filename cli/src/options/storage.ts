import { Option } from 'commander'
import { option } from './option'

export function storageOptions() {
  return [
    option('--database-url <url>', 'keep the data in postgres://USER:PASSWORD@HOST/DATABASE'),
    option('--s3-url <url>', 'keep clips and pictures in https://HOST/BUCKET[/PREFIX]'),
    option('--s3-access-key <id>', "that store's access key"),
    option('--s3-secret-key <secret>', 'its secret key; best given as a variable'),
    option('--s3-region <name>', 'its region (default: us-east-1)'),
  ]
}

/** It has no variable, since it must never be left on. */
export function replaceLostKeyOption() {
  return new Option('--replace-lost-key', 'if master.key is gone, delete all clips and pictures')
}
