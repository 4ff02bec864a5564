/*
 * Why not mediabunny (1.66), which adds 1.6 MB of bytecode:
 * - Writing: its plain MP4 has no index until it is finalized, and it cannot take up a file again.
 * - Reading and trimming: it keeps a track's last sample entry alone, and a clip has one for each
 *   SPS and one for the black in its gaps. A trim would name the wrong one.
 * - Playback's parts need the same entries, and it writes three times slower on Hermes.
 * - Sample entries: it exports nothing that builds a box or an avcC.
 */
export { frameTimes, INDEX_SPACE, keyframeTimes, type Clip } from './clip'
export { ClipWriter } from './clip-writer'
export { readClip } from './movie-box'
export type { WrittenClip } from './repair'
export { carriesFormat } from './sample-entries'
export { copyBytes, trimmedBytes, writeTrim } from './trim'
