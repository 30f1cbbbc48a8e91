import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(
  ({colors, radius, space, typography}) => ({
    frame: {flexGrow: 1},
    pad: {
      flexGrow: 1,
      justifyContent: 'center',
      borderWidth: 3,
      borderColor: 'transparent',
    },
    rounded: {borderRadius: radius.lg},
    tap: {backgroundColor: colors.sunken},
    holding: {borderColor: colors.danger, borderStyle: 'dashed'},
    armed: {borderColor: colors.success, backgroundColor: colors.successSoft},
    // A touch that began on text which then changed would never report its end.
    face: {alignItems: 'center', padding: space.xs, pointerEvents: 'none'},
    call: {minHeight: typography.headline.lineHeight},
    prompt: {minHeight: typography.body.lineHeight},
    // The top centre, where no thumb lands in either orientation.
    cancel: {position: 'absolute', alignSelf: 'center', marginTop: space.sm},
  }),
);
