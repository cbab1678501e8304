import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/src/shared/atoms/IconTile';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

const ADVICE = [
  { name: 'distance', icon: 'phone-portrait-outline' },
  { name: 'power', icon: 'power-outline' },
  { name: 'otherPhone', icon: 'people-outline' },
  { name: 'label', icon: 'pricetag-outline' },
] as const;

export function LoggerNotFoundAdvice(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('logger.advice.title')}>
      {ADVICE.map(({ name, icon }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} />}
          title={t(`logger.advice.${name}.title`)}
          subtitle={t(`logger.advice.${name}.detail`)}
        />
      ))}
    </ListGroup>
  );
}
