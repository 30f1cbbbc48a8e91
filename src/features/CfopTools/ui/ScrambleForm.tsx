import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MovesField} from '../../../entities/Cube';
import {Card} from '../../../shared/ui';
import {CrossColourPicker} from './CrossColourPicker';

interface Props {
  scramble: string;
  onChange(scramble: string): void;
  /** More fields, between the scramble and the colour. */
  children?: ReactNode;
}

export function ScrambleForm({
  scramble,
  onChange,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <MovesField
        label={t('cfop.scramble')}
        hint={t('cfop.scrambleHint')}
        value={scramble}
        onChangeText={onChange}
      />
      {children}
      <CrossColourPicker />
    </Card>
  );
}
