export {
  copyCompanyName as companyRenamed,
  copyContactName as contactRenamed,
  moveContactRecords as contactsMerged,
  unlinkCompany as companyDeleted,
  unlinkContact as contactDeleted,
} from './linkedRecords.js';
