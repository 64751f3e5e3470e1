import { ROLES } from '@dostika/domain/roles';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../../components/ChoiceRow';
import RowGroup from '../../../components/RowGroup';

export default function RoleField({ control, label }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'role' });

  return (
    <RowGroup label={label}>
      {ROLES.map((role) => (
        <ChoiceRow
          key={role}
          title={t(`roles.${role}`)}
          subtitle={t(`user.roleHints.${role}`)}
          isSelected={role === field.value}
          onPress={() => field.onChange(role)}
        />
      ))}
    </RowGroup>
  );
}
