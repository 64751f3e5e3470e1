import { assignColumnField, guessColumnFields, hasIdentifyingColumn } from '@dostika/domain/contactColumns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import CountrySheet from '../../../components/CountrySheet';
import FieldCard from '../../../components/FieldCard';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import NavigationRow from '../../../components/NavigationRow';
import SectionTitle from '../../../components/SectionTitle';
import { useDefaultCountry } from '../../../hooks/useDefaultCountry';
import { findCountry, getCountryName } from '../../../i18n/countries';
import ColumnMapping from './ColumnMapping';
import ImportPreview from './ImportPreview';
import StepLayout from './StepLayout';

/** The columns and country of `table`, and then its preview. `onStart` receives the options of `convertContactRow`. */
export default function ImportSetup({ table, onChangeFile, onStart }) {
  const { t, i18n } = useTranslation();
  const [columnFields, setColumnFields] = useState(() => guessColumnFields(table.headers));
  const [defaultCountry, setDefaultCountry] = useState(useDefaultCountry());
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const canContinue = hasIdentifyingColumn(columnFields);
  const options = { columnFields, defaultCountry, findCountry };

  if (isPreviewOpen) {
    return (
      <ImportPreview
        rows={table.rows}
        options={options}
        onBack={() => setIsPreviewOpen(false)}
        onStart={() => onStart(options)}
      />
    );
  }

  const footer = (
    <>
      {!canContinue && <Banner tone="warning" message={t('contactImport.addressRequired')} />}
      <Button label={t('contactImport.preview')} isDisabled={!canContinue} onPress={() => setIsPreviewOpen(true)} />
    </>
  );
  return (
    <StepLayout footer={footer}>
      <ListRow
        leading={<IconTile icon="document-text-outline" />}
        title={table.fileName}
        subtitle={t('contactImport.rowCount', { count: table.rows.length })}
        trailing={<Button variant="text" label={t('contactImport.changeFile')} onPress={onChangeFile} />}
      />
      <SectionTitle title={t('contactImport.columns')} />
      <ColumnMapping
        table={table}
        columnFields={columnFields}
        onChange={(columnIndex, field) => setColumnFields(assignColumnField(columnFields, columnIndex, field))}
      />
      <SectionTitle title={t('pickers.country')} />
      <FieldCard>
        <NavigationRow
          icon="globe-outline"
          title={getCountryName(defaultCountry, i18n.language)}
          subtitle={t('contactImport.countryHint')}
          onPress={() => setIsChoosingCountry(true)}
        />
      </FieldCard>
      {isChoosingCountry && (
        <CountrySheet value={defaultCountry} onChange={setDefaultCountry} onClose={() => setIsChoosingCountry(false)} />
      )}
    </StepLayout>
  );
}
