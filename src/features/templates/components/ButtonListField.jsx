import { DRAFT_BUTTON_TYPES } from '@dostika/domain/templateDrafts';
import { findButtonCountViolation, findButtonTypeViolation } from '@dostika/domain/templateValidation';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ActionSheet from '../../../components/ActionSheet';
import { playErrorHaptic } from '../../../components/haptics';
import { ICONS_BY_BUTTON_TYPE } from '../../../components/templates/templateIcons';
import { insertButton, removeButton } from '../draftFormValues';
import ButtonFields from './ButtonFields';
import FieldGroup from './FieldGroup';
import ListEditor from './ListEditor';

/** `onChange` receives a function from a list of buttons to the next, which a carousel applies to every card. */
export default function ButtonListField({ pathPrefix = '', buttons, limits, onChange }) {
  const { t } = useTranslation();
  const category = useWatch({ name: 'category' });
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [refusal, setRefusal] = useState(null);

  function requestButton() {
    const violation = findButtonCountViolation(buttons.length + 1, limits);
    setRefusal(violation);
    if (violation) {
      playErrorHaptic();
    } else {
      setIsChoosingType(true);
    }
  }

  function handleRemove(buttonIndex) {
    setRefusal(null);
    onChange((currentButtons) => removeButton(currentButtons, buttonIndex));
  }

  function canAddType(type) {
    const count = buttons.filter((button) => button.type === type).length + 1;
    return !findButtonTypeViolation({ type, count, category }, limits);
  }

  return (
    <ListEditor
      label={t('templateEditor.buttons')}
      count={buttons.length}
      limit={limits.maxButtonCount}
      errorPath={`${pathPrefix}buttonList`}
      refusalText={refusal && t(`templateRules.${refusal.reason}`, refusal.details)}
      addLabel={t('templateEditor.addButton')}
      onAdd={requestButton}
    >
      {buttons.map(({ id, type }, index) => (
        <FieldGroup
          key={id ?? index}
          title={`${index + 1} · ${t(`templateEditor.buttonTypes.${type}`)}`}
          onRemove={() => handleRemove(index)}
        >
          <ButtonFields path={`${pathPrefix}buttons.${index}`} type={type} />
        </FieldGroup>
      ))}
      {isChoosingType && (
        <ActionSheet
          title={t('templateEditor.buttonType')}
          actions={DRAFT_BUTTON_TYPES.filter(canAddType).map((type) => ({
            label: t(`templateEditor.buttonTypes.${type}`),
            icon: ICONS_BY_BUTTON_TYPE[type],
            onPress: () => onChange((currentButtons) => insertButton(currentButtons, type)),
          }))}
          onClose={() => setIsChoosingType(false)}
        />
      )}
    </ListEditor>
  );
}
