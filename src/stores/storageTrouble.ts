import { NewerFormatError } from '@/lib/storedText';

export type ReadTrouble = 'unreadable' | 'newer';

export function readTroubleFrom(error: unknown): ReadTrouble {
  return error instanceof NewerFormatError ? 'newer' : 'unreadable';
}
