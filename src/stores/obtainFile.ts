import type {PickProblem, PickResult, Services} from '../services';
import {
  describeFile,
  describeMedia,
  discardFile,
  findSizeProblem,
  type OutgoingFile,
  writeTextFile,
} from '../transfer';

export type DraftSource =
  | {kind: 'file'}
  | {kind: 'media'}
  | {kind: 'text'; text: string};

/** Gives a file that may be sent, a problem, or neither if the user cancelled. */
export async function obtainFile(
  services: Services,
  source: DraftSource,
): Promise<{file?: OutgoingFile; problem?: PickProblem}> {
  const result = await pickFrom(services, source);
  if (result.kind !== 'picked') {
    return result.kind === 'refused' ? {problem: result.problem} : {};
  }
  const describe = source.kind === 'media' ? describeMedia : describeFile;
  const file = await describe(services.files, result.file).catch(
    () => undefined,
  );
  const problem = file ? findSizeProblem(file.sizeBytes) : 'pickFailed';
  if (problem) {
    await discardFile(services.files, result.file.path);
    return {problem};
  }
  return {file};
}

async function pickFrom(
  {files, picker}: Services,
  source: DraftSource,
): Promise<PickResult> {
  try {
    switch (source.kind) {
      case 'file':
        return await picker.pickFile();
      case 'media':
        return await picker.pickMedia();
      case 'text':
        return {kind: 'picked', file: await writeTextFile(files, source.text)};
    }
  } catch {
    return {
      kind: 'refused',
      problem: source.kind === 'text' ? 'noSpace' : 'pickFailed',
    };
  }
}
