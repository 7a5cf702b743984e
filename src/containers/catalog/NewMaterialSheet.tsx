import type { ReactNode } from 'react';

import { FormSheet } from '@/components/overlay/FormSheet';
import { SaveButton } from '@/components/SaveButton';
import { useMaterialForm } from '@/hooks/use-catalog-forms';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { saveMaterial } from '@/services/catalog.service';

import { MaterialFields } from './MaterialFields';

interface NewMaterialSheetProps {
  onCreated: (materialId: string) => void;
  onClose: () => void;
}

export function NewMaterialSheet({ onCreated, onClose }: NewMaterialSheetProps): ReactNode {
  const form = useMaterialForm();
  const submission = useFormSubmission({ form, save: saveMaterial, onSaved: onCreated });
  return (
    <FormSheet
      title="New material"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveButton label="Save material" submission={submission} />}
    >
      <MaterialFields form={form} />
    </FormSheet>
  );
}
