const CSV_TEXT = [
  'Ad Soyad;Cep Telefonu;E-posta;Firma;Müşteri No',
  'Elif Şahin;;elif@marmara.example;Marmara Tekstil;1042',
  'Okan Yıldız;9,05551E+11;;Ege Butik Otel;1043',
  'Burak Öztürk;0532 555 01 42;burak@marmara.example;Marmara Tekstil;1044',
  'Nazlı Güneş;0533 555 01 43;nazli@;;1045',
].join('\r\n');

async function chooseFile({ page, t, pressControl }, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(t('contactImport.chooseFile'))]);
  await chooser.setFiles({ name: 'customers.csv', mimeType: 'text/csv', buffer });
}

export async function captureContactImport(driver) {
  const { page, t, signIn, pressControl, waitForText, saveScreenshot } = driver;
  await signIn('deniz');
  await pressControl(t('contacts.title'), 'tab');
  await pressControl(t('contactImport.menu'));
  await saveScreenshot('contacts-menu');
  await pressControl(t('contactImport.title'));
  await chooseFile(driver, Buffer.from(CSV_TEXT, 'utf16le'));
  await waitForText(t('errors.csv-not-utf8'));
  await saveScreenshot('import-file-refused');
  await chooseFile(driver, Buffer.from(CSV_TEXT));
  await waitForText(t('contactImport.columns'));
  await saveScreenshot('import-columns');
  await pressControl(t('contactImport.preview'));
  await saveScreenshot('import-preview');

  await page.context().setOffline(true);
  await pressControl(t('contactImport.start'));
  await waitForText(t('contactImport.paused'));
  await saveScreenshot('import-paused');
  await page.context().setOffline(false);
  await pressControl(t('contactImport.resume'));
  await waitForText(t('contactImport.finished'));
  await saveScreenshot('import-result');
}

export async function captureContactMerge({ t, signIn, pressControl, waitForText, saveScreenshot }) {
  await signIn('deniz');
  await pressControl(t('contacts.title'), 'tab');
  await pressControl(/Burak Öztürk/);
  await pressControl(t('common.moreOptions'));
  await pressControl(t('contactMerge.action'));
  await saveScreenshot('merge-choice');
  await pressControl(/Elif Şahin/);
  await waitForText(t('contactMerge.result'));
  await saveScreenshot('merge-review');
}
