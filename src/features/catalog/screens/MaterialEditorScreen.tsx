import type { ReactNode } from 'react';

import { FormScreen } from '@/components/FormScreen';
import { QueryScreen } from '@/components/QueryScreen';
import { MaterialFields } from '@/containers/catalog/MaterialFields';
import type { Material } from '@/domain/catalog';
import { useMaterials } from '@/hooks/use-catalog';
import { useMaterialForm } from '@/hooks/use-catalog-forms';
import { useEditor } from '@/hooks/use-editor';
import { saveMaterial } from '@/services/catalog.service';
import type { RootScreenProps } from '@/types/navigation';

import { ArchiveButton } from '../components/ArchiveButton';

function MaterialEditor({ material }: { material: Material | undefined }): ReactNode {
  const form = useMaterialForm(material);
  const editor = useEditor({
    form,
    save: (context, input) => saveMaterial(context, input, material?.id),
  });

  return (
    <FormScreen
      title={material ? 'Edit material' : 'New material'}
      saveLabel="Save material"
      submission={editor}
    >
      <MaterialFields form={form} />
      {material && (
        <ArchiveButton
          kind="material"
          item={material}
          isDirty={form.formState.isDirty}
          onChanged={editor.closeEditor}
        />
      )}
    </FormScreen>
  );
}

export function MaterialEditorScreen({ route }: RootScreenProps<'MaterialEditor'>): ReactNode {
  return (
    <QueryScreen query={useMaterials()}>
      {(allMaterials) => (
        <MaterialEditor material={allMaterials.find(({ id }) => id === route.params?.materialId)} />
      )}
    </QueryScreen>
  );
}
