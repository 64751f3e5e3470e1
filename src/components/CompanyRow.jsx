import { memo } from 'react';

import Avatar from './Avatar';
import RecordRow from './RecordRow';

function CompanyRow({ company, terms, onPress }) {
  return (
    <RecordRow
      leading={<Avatar id={company.id} icon="business" size={44} />}
      title={company.name}
      subtitle={company.domain}
      terms={terms}
      onPress={() => onPress(company)}
    />
  );
}

export default memo(CompanyRow);
