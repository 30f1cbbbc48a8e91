import {themedStyles} from '../../../shared/ui';

export const THUMB_SIZE = 18;
const TRACK_HEIGHT = 6;

export const useStyles = themedStyles(({colors, radius, space, touchSize}) => ({
  surface: {
    // So that a touch's place is measured from this view, not from a child.
    pointerEvents: 'box-only',
    justifyContent: 'center',
    height: touchSize,
    marginTop: -space.sm,
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {flexDirection: 'row', gap: 2, height: TRACK_HEIGHT},
  plain: {borderRadius: radius.round, backgroundColor: colors.outline},
  stretch: {borderRadius: radius.round},
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
