import type { LinkRepository } from './links';
import type { MasterRepository } from './master';
import type { MatchingRepository } from './matching';
import type { MistakeRepository } from './mistakes';
import type { OfficeRepository } from './office';
import type { OverviewRepository } from './overview';
import type { PatientRepository } from './patients';
import type { QueueRepository, WithdrawalRepository } from './queue';
import type { ReceiptRepository } from './receipts';
import type { UnsavedFormRepository } from './unsavedForms';
import type { UploadLogRepository } from './uploadLog';
import type { ValueRepository } from './values';

/** Everything stored on the device. It holds no rules but one: who may see which records. */
export interface Repository {
  patients: PatientRepository;
  links: LinkRepository;
  matching: MatchingRepository;
  overview: OverviewRepository;
  queue: QueueRepository;
  office: OfficeRepository;
  receipts: ReceiptRepository;
  withdrawals: WithdrawalRepository;
  mistakes: MistakeRepository;
  unsaved: UnsavedFormRepository;
  master: MasterRepository;
  log: UploadLogRepository;
  values: ValueRepository;
}
