import { EMPTY_SECTION } from '@dostika/domain/templateDrafts';
import {
  CARD_HEADER_TYPES,
  CARD_LIMITS,
  findCardCountViolation,
  MAX_CARD_COUNT,
  MESSAGE_LIMITS,
  MIN_CARD_COUNT,
} from '@dostika/domain/templateValidation';
import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import BodyFields from './BodyFields';
import ButtonListField from './ButtonListField';
import ChipChoice from './ChipChoice';
import FieldGroup from './FieldGroup';
import ListEditor from './ListEditor';
import SampleFileField from './SampleFileField';

/** WhatsApp needs the same media type and button types on every card, so those changes apply to all of them. */
export default function CarouselFields() {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const { fields: cards, append, remove, replace } = useFieldArray({ name: 'cards' });
  const [refusal, setRefusal] = useState(null);

  function updateCards(getChanges) {
    replace(getValues('cards').map((card) => ({ ...card, ...getChanges(card) })));
  }

  function addCard() {
    const violation = findCardCountViolation(cards.length + 1);
    setRefusal(violation);
    if (!violation) {
      const { headerType, buttons } = getValues('cards').at(-1);
      append({ ...EMPTY_SECTION, headerType, buttons }, { shouldFocus: false });
    }
  }

  function removeCard(cardIndex) {
    setRefusal(null);
    remove(cardIndex);
  }

  return (
    <>
      <BodyFields label={t('templateEditor.body')} limit={MESSAGE_LIMITS.maxBodyLength} />
      <ChipChoice
        label={t('templateEditor.cardMedia')}
        values={CARD_HEADER_TYPES}
        value={cards[0].headerType}
        getLabel={(type) => t(`templateEditor.headerTypes.${type}`)}
        onChange={(headerType) => updateCards(() => ({ headerType }))}
      />
      <ListEditor
        label={t('templateEditor.cards')}
        hint={t('templateEditor.cardsHint')}
        count={cards.length}
        limit={MAX_CARD_COUNT}
        errorPath="cardList"
        refusalText={refusal && t(`templateRules.${refusal.reason}`, refusal.details)}
        addLabel={t('templateEditor.addCard')}
        onAdd={addCard}
      >
        {cards.map(({ id, headerType, buttons }, index) => (
          <FieldGroup
            key={id}
            title={t('templatePicker.card', { number: index + 1 })}
            onRemove={cards.length > MIN_CARD_COUNT ? () => removeCard(index) : null}
          >
            <SampleFileField pathPrefix={`cards.${index}.`} headerType={headerType} />
            <BodyFields
              pathPrefix={`cards.${index}.`}
              label={t('templateEditor.cardBody')}
              limit={CARD_LIMITS.maxBodyLength}
            />
            <ButtonListField
              pathPrefix={`cards.${index}.`}
              buttons={buttons}
              limits={CARD_LIMITS}
              onChange={(getNextButtons) => updateCards((card) => ({ buttons: getNextButtons(card.buttons) }))}
            />
          </FieldGroup>
        ))}
      </ListEditor>
    </>
  );
}
