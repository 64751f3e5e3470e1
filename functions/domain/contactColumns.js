import { normalizeSearchText } from './searchText.js';

// Headers in the app's languages, and those of Google Contacts, Outlook and common CRMs.
const HEADERS_BY_FIELD = {
  name: 'name, full name, contact name, customer name, display name, ad soyad, adı soyadı, isim, isim soyisim, müşteri adı, الاسم, الاسم الكامل, nombre, nombre completo, nom, nom complet, фио',
  firstName: 'first name, given name, middle name, ad, adı, الاسم الأول, vorname, prénom, имя, ism',
  lastName:
    'last name, family name, surname, soyad, soyadı, soyisim, اسم العائلة, nachname, apellido, apellidos, nom de famille, фамилия, familiya',
  phones:
    'phone, phones, phone number, phone value, mobile, mobile phone, mobile number, cell, cell phone, home phone, work phone, business phone, other phone, primary phone, tel, telephone, whatsapp, gsm, cep, cep telefonu, telefon, telefon no, telefon numarası, الهاتف, رقم الهاتف, الجوال, telefonnummer, handy, mobil, teléfono, móvil, portable, телефон',
  emails:
    'email, emails, email address, email value, work email, mail, e-posta, e-posta adresi, البريد الإلكتروني, e-mail-adresse, correo, correo electrónico, courriel, adresse e-mail, почта, эл. почта, elektron pochta',
  companyName:
    'company, company name, organization, organisation, organization name, account name, firma, firma adı, şirket, şirket adı, الشركة, unternehmen, empresa, société, entreprise, компания, kompaniya',
  tags: 'tag, tags, labels, etiket, etiketler, الوسوم, etiquetas, étiquettes, теги, teglar',
  country: 'country, country code, country/region, ülke, ülke kodu, الدولة, البلد, land, país, pays, страна, mamlakat',
  contactId: 'dostika id',
};

export const IMPORT_FIELDS = Object.keys(HEADERS_BY_FIELD);

// The values of several columns are combined for these fields.
const REPEATABLE_FIELDS = ['firstName', 'phones', 'emails', 'tags'];

// "E-mail 2 Address" and "email_address" are the same header.
function normalizeHeader(header) {
  return normalizeSearchText(header).replace(/[^\p{L}]/gu, '');
}

const FIELDS_BY_HEADER = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    HEADERS_BY_FIELD[field].split(',').map((header) => [normalizeHeader(header), field]),
  ),
);

export function guessField(header) {
  return FIELDS_BY_HEADER.get(normalizeHeader(header)) ?? null;
}

/** Returns each column's field, or null for a column that is not imported. */
export function guessColumnFields(headers) {
  return headers
    .map(guessField)
    .map((field, index, fields) =>
      REPEATABLE_FIELDS.includes(field) || fields.indexOf(field) === index ? field : null,
    );
}

/** Returns `columnFields` with `field` at `columnIndex`. A field that takes one column leaves its previous one. */
export function assignColumnField(columnFields, columnIndex, field) {
  return columnFields.map((currentField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return currentField === field && !REPEATABLE_FIELDS.includes(field) ? null : currentField;
  });
}

/** A row needs one of these fields, by which a repeated import recognizes it. */
export function hasIdentifyingColumn(columnFields) {
  return ['phones', 'emails', 'contactId'].some((field) => columnFields.includes(field));
}
