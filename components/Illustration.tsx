import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

const ILLUSTRATIONS = {
  camera: require('@/assets/illustrations/camera.svg'),
  cards: require('@/assets/illustrations/cards.svg'),
  complete: require('@/assets/illustrations/complete.svg'),
  error: require('@/assets/illustrations/error.svg'),
  essay: require('@/assets/illustrations/essay.svg'),
  honesty: require('@/assets/illustrations/honesty.svg'),
  limit: require('@/assets/illustrations/limit.svg'),
  mail: require('@/assets/illustrations/mail.svg'),
  offline: require('@/assets/illustrations/offline.svg'),
  paper: require('@/assets/illustrations/paper.svg'),
  search: require('@/assets/illustrations/search.svg'),
  steps: require('@/assets/illustrations/steps.svg'),
  support: require('@/assets/illustrations/support.svg'),
};

const ILLUSTRATION_ASPECT_RATIO = 200 / 160;
const HERO_ARTWORK_ASPECT_RATIO = 124 / 140;
const MAX_WINDOW_HEIGHT_FRACTION = 0.22;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

interface ArtworkProps {
  source: number;
  width: number;
  aspectRatio: number;
  className?: string;
}

function Artwork({ source, width, aspectRatio, className }: ArtworkProps) {
  return (
    <View aria-hidden className={className} style={{ pointerEvents: 'none' }}>
      <Image source={source} contentFit="contain" style={{ width, height: width / aspectRatio }} />
    </View>
  );
}

/** A spot illustration. On a short screen it is drawn narrower than `width`. */
export function Illustration({ name, width = 220 }: { name: IllustrationName; width?: number }) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  return (
    <Artwork
      source={ILLUSTRATIONS[name]}
      width={Math.min(width, maxHeight * ILLUSTRATION_ASPECT_RATIO)}
      aspectRatio={ILLUSTRATION_ASPECT_RATIO}
      className="items-center"
    />
  );
}

export function AppMark({ size = 40 }: { size?: number }) {
  return <Artwork source={require('@/assets/app-mark.svg')} width={size} aspectRatio={1} />;
}

/** The steps that run off the right edge of a hero gradient. */
export function HeroArtwork({
  width = 124,
  className = 'absolute right-0 top-0',
}: Partial<Pick<ArtworkProps, 'width' | 'className'>>) {
  return (
    <Artwork
      source={require('@/assets/hero-steps.svg')}
      width={width}
      aspectRatio={HERO_ARTWORK_ASPECT_RATIO}
      className={className}
    />
  );
}
