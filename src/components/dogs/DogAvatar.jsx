import { Image } from "expo-image";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { IconDisc } from "@/components/ui/IconDisc";
import { selectDogPhoto } from "@/store/selectors/dogSelectors";
import { createStyleHook } from "@/theme/useTheme";

const PLACEHOLDER_COLORS = ["poop", "area", "crate", "meal"];

export function PhotoAvatar({ jpegBase64, size, placeholderColor = "poop" }) {
  const styles = useStyles();
  const innerSize = size - 6;
  return (
    <View style={styles.frame}>
      {jpegBase64 ? (
        <Image
          accessibilityLabel="Dog photo"
          source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
          cachePolicy="memory"
          style={{ width: innerSize, height: innerSize, borderRadius: innerSize / 2 }}
        />
      ) : (
        <IconDisc icon="dog" color={placeholderColor} size={innerSize} />
      )}
    </View>
  );
}

export function DogAvatar({ dogId, size }) {
  const jpegBase64 = useSelector((state) => selectDogPhoto(state, dogId));
  const placeholderColor = PLACEHOLDER_COLORS[dogId.charCodeAt(dogId.length - 1) % PLACEHOLDER_COLORS.length];
  return <PhotoAvatar jpegBase64={jpegBase64} size={size} placeholderColor={placeholderColor} />;
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    padding: 3,
    borderRadius: 999,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
