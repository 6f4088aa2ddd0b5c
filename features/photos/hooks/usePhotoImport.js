// Adds photos from the camera or gallery. Each one is saved as soon as it is imported.
// The route has a draft while a picker is open, so that it reopens and finishes the import if the app is killed.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { runLongTask } from '../../../contexts/longTask';
import { reportError } from '../../../contexts/overlays';
import { importPickedFiles } from '../../../services/attachments/mediaImport';
import { deleteDraft, getDraftValues, pickDraftImages, recoverDraftImages, saveDraft } from '../../../services/drafts';
import { assertConstructionEditable } from '../../houses/services/houseGuards';
import { importPhoto } from '../services/photoService';

const FIELD_NAME = 'photos';

/**
 * Returns `{ addPhotos, addedPhotos, clearAddedPhotos }`. addedPhotos holds the rows of the latest import.
 * On the photoCapture route the camera opens on mount, and cancelling it goes back.
 */
export default function usePhotoImport() {
  const deps = useDeps();
  const navigation = useNavigation();
  const route = useRoute();
  const { houseId, stage } = route.params;
  const [addedPhotos, setAddedPhotos] = useState([]);

  /** Imports the result of getImages(), deletes the draft, and resolves to the number of picked images. */
  async function importImages(getImages, fields) {
    async function importSource(source) {
      const photo = await importPhoto(deps, source, { ...fields, houseId });
      setAddedPhotos((photos) => [...photos, photo]);
    }

    try {
      const images = await getImages();
      if (images.length > 0) {
        setAddedPhotos([]);
        await runLongTask({ title: 'Adding photos', isCancellable: true }, (task) =>
          importPickedFiles(deps, images, importSource, task),
        );
      }
      return images.length;
    } finally {
      await deleteDraft(deps, route);
    }
  }

  /** Takes `camera` or `gallery`, and the fields of the new photos. */
  async function addPhotos(source, fields) {
    await assertConstructionEditable(deps, houseId);
    await saveDraft(deps, route, fields);
    return importImages(() => pickDraftImages(deps, route, FIELD_NAME, source), fields);
  }

  const startImport = useEffectEvent(async () => {
    const draftFields = await getDraftValues(deps, route);
    if (draftFields) {
      await importImages(() => recoverDraftImages(deps, route, FIELD_NAME), draftFields);
    } else if (route.name === ROUTES.photoCapture) {
      const imageCount = await addPhotos('camera', { stage });
      if (imageCount === 0 && navigation.isFocused()) navigation.goBack();
    }
  });
  useEffect(() => {
    startImport().catch(reportError);
  }, []);

  return { addPhotos, addedPhotos, clearAddedPhotos: () => setAddedPhotos([]) };
}
