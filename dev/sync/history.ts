import type {FieldValues, ServerRecord} from '../../src/types/api';
import type {RecordForm} from '../../src/types/entities';
import {getOperationId, getRoute, type Interceptor} from '../testing/http';

/** Every save writes a unique note, which identifies its content wherever it ends up. */
export function getNote(content: {values: FieldValues} | undefined): string | undefined {
  return content?.values.note?.text;
}

/** What users were told and chose, and what the server answered. The invariants compare them. */
export class History {
  /** Every save that the app confirmed, by note. */
  readonly confirmedSaves = new Map<string, RecordForm>();
  /** Notes that a user saw and then replaced, deleted or decided against. */
  readonly supersededNotes = new Set<string | undefined>();
  /** The template versions and catalog codes that the app confirmed. */
  readonly confirmedVersionIds: string[] = [];
  readonly confirmedCodes: string[] = [];
  /** Operations that the server applied, whether or not the device received the response. */
  readonly appliedOperationIds = new Set<string>();
  /** The note that the reviewer saw, and the one that the server reviewed, by operation id. */
  readonly seenNotes = new Map<string, string | undefined>();
  readonly reviewedNotes = new Map<string, string | undefined>();
  private textCount = 0;

  createUniqueText(): string {
    return `text-${++this.textCount}`;
  }

  /** Runs after the fault interceptor, so it also sees responses that are then dropped. */
  readonly recordOutcome: Interceptor = async (request, forward) => {
    const response = await forward();
    const operationId = getOperationId(request);
    if (operationId && response.status < 300) {
      this.appliedOperationIds.add(operationId);
      if (getRoute(request).endsWith('/review')) {
        this.reviewedNotes.set(
          operationId,
          getNote(JSON.parse(String(response.data)) as ServerRecord),
        );
      }
    }
    return response;
  };
}
