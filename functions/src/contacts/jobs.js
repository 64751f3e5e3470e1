export {
  copyCompanyName as companyRenamed,
  copyContactName as contactRenamed,
  linkEarlierCalls as contactPhonesAdded,
  moveContactRecords as contactsMerged,
  unlinkCompany as companyDeleted,
  unlinkContact as contactDeleted,
} from './linkedRecords.js';
export { removeFormerNumber as customerNumberChanged } from './removeFormerNumber.js';
