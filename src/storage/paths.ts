import { ID_PATTERN } from '../crypto/random';

export const REGISTRY_PATH = 'registry.db';
export const SPACES_DIRECTORY = 'spaces';
export const SPACE_DATABASE_NAME = 'book.db';

/** Only a well-formed id may become a path segment. */
export function joinIdPath(directory: string, id: string): string {
  if (!ID_PATTERN.test(id))
    throw new RangeError(`id must match ${ID_PATTERN.source}, received ${JSON.stringify(id)}`);
  return `${directory}/${id}`;
}

export function getSpaceDirectory(directoryName: string): string {
  return joinIdPath(SPACES_DIRECTORY, directoryName);
}

export function getSpaceDatabasePath(directoryName: string): string {
  return `${getSpaceDirectory(directoryName)}/${SPACE_DATABASE_NAME}`;
}

export function getMediaDirectory(directoryName: string): string {
  return `${getSpaceDirectory(directoryName)}/media`;
}
