export {
  copyCompanyName as companyRenamed,
  copyContactName as contactRenamed,
  unlinkCompany as companyDeleted,
  unlinkContact as contactDeleted,
} from './linkedRecords.js';
