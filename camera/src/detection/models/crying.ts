import { readFileSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { compileFunction } from 'node:vm'
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core'
import { resolveModule } from './files'

/** YAMNet's "Crying, sobbing" and "Baby cry, infant cry". */
const CRYING_CLASSES = [19, 20]

let runtime: Promise<unknown> | undefined

export async function loadCryingModel(file: string) {
  await (runtime ??= startRuntime())
  const model = await loadAndCompile(await readFile(file), { accelerator: 'wasm' })
  const { shape } = model.getInputDetails()[0]!
  return async (window: Uint8Array) => {
    const input = new Tensor(new Float32Array(new Uint8Array(window).buffer), [...shape])
    const outputs = await model.run([input])
    const scores = await outputs[0]!.data()
    const score = Math.max(...CRYING_CLASSES.map((index) => scores[index]!))
    for (const tensor of [input, ...outputs]) tensor.delete()
    return score
  }
}

/** LiteRT expects a browser's worker, so it is given the two globals that it uses of one. */
function startRuntime() {
  function importScripts(script: string) {
    const source = `${readFileSync(script, 'utf8')}\nreturn ModuleFactory`
    const evaluate = compileFunction(source, ['require', '__dirname'])
    Object.assign(globalThis, { ModuleFactory: evaluate(createRequire(script), dirname(script)) })
  }
  Object.assign(globalThis, { self: globalThis, importScripts })
  return loadLiteRt(join(dirname(resolveModule('@litertjs/core')), '..', 'wasm'))
}
