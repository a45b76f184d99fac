import { Button } from '../../../components/common/Button.js';
import { Field } from '../../../components/common/Field.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { Row } from '../../../components/common/Layout.js';
import { useFormValue } from '../../../hooks/common/useForm.js';
import { useImageUri } from '../../../hooks/media/useImageUri.js';
import { usePhotoPicker } from '../../../hooks/products/usePhotoPicker.js';
import { useTranslation } from '../../../locales/useTranslation.js';
import { errorText } from '../../../utils/errorText.js';
import { Photo } from '../ProductPicture.js';

export function PhotoField({ form }) {
  const { t } = useTranslation();
  const imageId = useFormValue(form, 'imageId');
  const photo = useFormValue(form, 'photo');
  const savedUri = useImageUri(imageId);
  const uri = photo ? `data:image/jpeg;base64,${photo.base64}` : savedUri;
  const { pick, failure } = usePhotoPicker((picked) => form.set('photo', picked));

  function remove() {
    form.set('photo', null);
    form.set('imageId', null);
  }

  return (
    <Field label={t('products.photo')} error={failure && errorText(t, failure, 'products.photoFailed')}>
      {photo || imageId ? (
        <Row>
          {uri ? <Photo uri={uri} size={120} /> : null}
          <IconButton icon="trash-outline" tone="danger" label={t('products.removePhoto')} onPress={remove} />
        </Row>
      ) : null}
      <Row>
        <Button
          grow
          kind="outlined"
          icon="camera-outline"
          label={t('products.camera')}
          onPress={() => pick('camera')}
        />
        <Button
          grow
          kind="outlined"
          icon="image-outline"
          label={t('products.gallery')}
          onPress={() => pick('gallery')}
        />
      </Row>
    </Field>
  );
}
