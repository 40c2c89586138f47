import {
  changeStyle,
  COUNT_RANGES,
  DEFAULT_HOUSE,
  HOUSE_STYLES,
  MAXIMUM_NOTE_LENGTH,
  ROOF_COLORS,
  ROOF_TYPES,
  STYLE_DEFAULTS,
  WALL_COLORS,
} from '@saoek/engine/house/parameters.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { TextField } from '../../../components/common/TextField';
import { colors, spacing } from '../../../constants/theme';
import { PreviewForm } from '../../calculation/components/form/InputsTab';
import { ColorChoice, CountStepper, PictureChoice } from './ChoiceGroups';
import { HouseElevation } from './HouseElevation';
import { HouseSketch } from './HouseSketch';
import { PictureLabel } from './PictureLabel';

const PREVIEW_ASPECT_RATIO = 1.8;
const STOREY_COUNTS = Array.from({ length: COUNT_RANGES.storeys.maximum }, (_, index) => index + 1);
const ROOM_ICONS = { bedrooms: 'bed-outline', bathrooms: 'water-outline' };

function getExampleHouse(style) {
  return {
    ...DEFAULT_HOUSE,
    ...STYLE_DEFAULTS[style],
    style,
    bedrooms: 1,
    storeys: style === 'traditionalThai' ? 1 : 2,
  };
}

function HouseForm({ house, onChange }) {
  const { t } = useTranslation('house');
  const bindField = (name) => ({ value: house[name], onChange: (value) => onChange({ ...house, [name]: value }) });
  const excessLength = house.note.trim().length - MAXIMUM_NOTE_LENGTH;
  return (
    <View style={styles.form}>
      <PictureChoice
        title={t('field.style')}
        columnCount={3}
        aspectRatio={1.4}
        options={HOUSE_STYLES.map((value) => ({
          value,
          label: t(`style.${value}`),
          picture: <HouseSketch isCloseUp {...getExampleHouse(value)} />,
        }))}
        value={house.style}
        onChange={(style) => onChange(changeStyle(house, style))}
      />
      <PictureChoice
        title={t('field.storeys')}
        columnCount={STOREY_COUNTS.length}
        aspectRatio={1.6}
        options={STOREY_COUNTS.map((value) => ({
          value,
          label: t('storeys', { count: value }),
          picture: <HouseElevation {...house} storeys={value} />,
        }))}
        {...bindField('storeys')}
      />
      <Card isFlush>
        {Object.entries(ROOM_ICONS).map(([name, icon]) => (
          <CountStepper
            key={name}
            icon={icon}
            label={t(`field.${name}`)}
            range={COUNT_RANGES[name]}
            {...bindField(name)}
          />
        ))}
      </Card>
      <PictureChoice
        title={t('field.roofType')}
        columnCount={ROOF_TYPES.length}
        aspectRatio={1.2}
        options={ROOF_TYPES.map((value) => ({
          value,
          label: t(`roofType.${value}`),
          picture: <HouseElevation {...house} storeys={2} roofType={value} />,
        }))}
        {...bindField('roofType')}
      />
      <ColorChoice title={t('field.wallColor')} palette={WALL_COLORS} {...bindField('wallColor')} />
      <ColorChoice title={t('field.roofColor')} palette={ROOF_COLORS} {...bindField('roofColor')} />
      <TextField
        multiline
        label={t('field.note')}
        placeholder={t('notePlaceholder')}
        error={excessLength > 0 && t('noteTooLong', { count: excessLength })}
        value={house.note}
        onChangeText={bindField('note').onChange}
      />
    </View>
  );
}

/** The parameters of `house`, under a sketch that follows them. */
export function DesignTab({ house, onChange }) {
  const { t } = useTranslation('house');
  const { note: _note, ...drawnParameters } = house;
  const preview = (
    <View style={styles.preview}>
      <HouseSketch aspectRatio={PREVIEW_ASPECT_RATIO} {...drawnParameters} />
      <PictureLabel label={t('sketchLabel')} />
    </View>
  );
  return (
    <PreviewForm preview={preview}>
      <HouseForm house={house} onChange={onChange} />
    </PreviewForm>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    aspectRatio: PREVIEW_ASPECT_RATIO,
    backgroundColor: colors.tableHeader,
    overflow: 'hidden',
  },
  form: { gap: spacing.lg, padding: spacing.lg },
});
