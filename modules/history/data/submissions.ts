import { defineLocalRecords } from '@/lib/storage/localRecords';

import type { HistoryItem } from '../logic/history';

/** Questions submitted on this phone that the change feed has not delivered yet. */
export const {
  useRecordsQuery: useSubmissionsQuery,
  readRecords: readSubmissions,
  saveRecord: saveSubmission,
  deleteRecord: deleteSubmission,
} = defineLocalRecords<HistoryItem>('submissions');
