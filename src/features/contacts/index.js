import CompanyContactsScreen from './screens/CompanyContactsScreen';
import CompanyFormScreen from './screens/CompanyFormScreen';
import CompanyScreen from './screens/CompanyScreen';
import ContactFormScreen from './screens/ContactFormScreen';
import ContactImportScreen from './screens/ContactImportScreen';
import ContactMergeScreen from './screens/ContactMergeScreen';
import ContactNoteScreen from './screens/ContactNoteScreen';
import ContactScreen from './screens/ContactScreen';

export { default as ContactsScreen } from './screens/ContactsScreen';

export const CONTACT_SCREENS = {
  Contact: ContactScreen,
  ContactForm: ContactFormScreen,
  ContactImport: ContactImportScreen,
  ContactMerge: ContactMergeScreen,
  ContactNote: ContactNoteScreen,
  Company: CompanyScreen,
  CompanyContacts: CompanyContactsScreen,
  CompanyForm: CompanyFormScreen,
};
