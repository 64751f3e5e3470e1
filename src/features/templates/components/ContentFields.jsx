import { EMPTY_SECTION } from '@dostika/domain/templateDrafts';
import { MIN_CARD_COUNT } from '@dostika/domain/templateValidation';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SegmentedControl from '../../../components/SegmentedControl';
import { insertButton } from '../draftFormValues';
import CarouselFields from './CarouselFields';
import MessageFields from './MessageFields';
import VerificationCodeFields from './VerificationCodeFields';

function createCard() {
  return { ...EMPTY_SECTION, headerType: 'image', buttons: insertButton([], 'quickReply') };
}

/** The fields that the draft's category allows. Only a marketing template can be a carousel. */
export default function ContentFields() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const category = useWatch({ name: 'category' });
  const { value: hasCarousel, onChange: setHasCarousel } = useController({ name: 'hasCarousel' }).field;

  function changeLayout(shouldHaveCarousel) {
    if (shouldHaveCarousel && getValues('cards').length === 0) {
      setValue('cards', Array.from({ length: MIN_CARD_COUNT }, createCard));
    }
    setHasCarousel(shouldHaveCarousel);
  }

  if (category === 'authentication') {
    return <VerificationCodeFields />;
  }
  const layoutOptions = [
    { value: false, label: t('templateEditor.single') },
    { value: true, label: t('templateEditor.carousel') },
  ];
  return (
    <>
      {category === 'marketing' && (
        <SegmentedControl options={layoutOptions} value={hasCarousel} onChange={changeLayout} />
      )}
      {category === 'marketing' && hasCarousel ? <CarouselFields /> : <MessageFields />}
    </>
  );
}
