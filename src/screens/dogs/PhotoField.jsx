import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { PhotoAvatar } from "@/components/dogs/DogAvatar";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { PermissionNotice } from "@/components/ui/PermissionNotice";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";

export function PhotoField({ control }) {
  const { field } = useController({ control, name: "photo" });
  const { pickPhoto } = useServices();
  const picking = useAsyncAction(async (source) => field.onChange((await pickPhoto(source)) ?? field.value));
  const isCameraDenied = picking.errorCode === "camera-denied";

  return (
    <>
      <View style={styles.container}>
        <PhotoAvatar jpegBase64={field.value} size={104} />
        <View style={styles.buttons}>
          <Button
            label="Camera"
            icon="camera-outline"
            variant="tonal"
            isSmall
            onPress={() => picking.run("camera")}
          />
          <Button
            label="Library"
            icon="image-outline"
            variant="tonal"
            isSmall
            onPress={() => picking.run("library")}
          />
          {field.value && (
            <Button
              label="Remove"
              aria-label="Remove photo"
              variant="tonal"
              color="danger"
              isSmall
              onPress={() => field.onChange(null)}
            />
          )}
        </View>
      </View>
      {isCameraDenied && (
        <PermissionNotice message="Wagday needs the camera to take your dog’s photo. You can save without one." />
      )}
      {picking.errorMessage && !isCameraDenied && (
        <Notice tone="danger" message="That photo couldn’t be used. Try another one." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: 12, paddingBottom: 4 },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 8 },
});
