import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { IconButton } from './Button';

const VARIANTS = {
  plain: { decreaseIcon: 'remove', increaseIcon: 'add', size: 18 },
  circled: { decreaseIcon: 'remove-circle-outline', increaseIcon: 'add-circle-outline', color: colors.primary },
};

/**
 * The minus and plus buttons of the value called `label`, on either side of `children`. `decreaseProps` and
 * `increaseProps` are those of each `IconButton`.
 */
export function StepButtons({ label, variant = 'plain', decreaseProps, increaseProps, children }) {
  const { t } = useTranslation();
  const { decreaseIcon, increaseIcon, ...iconProps } = VARIANTS[variant];
  return (
    <>
      <IconButton icon={decreaseIcon} label={t('decrease', { label })} {...iconProps} {...decreaseProps} />
      {children}
      <IconButton icon={increaseIcon} label={t('increase', { label })} {...iconProps} {...increaseProps} />
    </>
  );
}
