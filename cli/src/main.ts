#!/usr/bin/env node
import { reportFailure } from './failure'
import { createProgram } from './program'
import { loadSettingsFile } from './settings-file'

try {
  loadSettingsFile()
  await createProgram().parseAsync()
} catch (error) {
  reportFailure(error)
}
