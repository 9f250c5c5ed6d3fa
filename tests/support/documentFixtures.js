import { File } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { uploadFile } from '../../dev/lib/sampleFiles';

export function addPortfolioDocument(
  { admin, trainee },
  name = 'Letter.txt',
  content = 'Dear Ana',
) {
  return uploadFile(admin, `/admin/users/${trainee.id}/documents`, name, content);
}

/** Makes the next use of the file picker on `device` return this file. */
export function setPickedFile(device, name, content) {
  const file = new File([content], name);
  device.filePicker.pickFile.mockResolvedValueOnce({
    name,
    byteCount: file.size,
    formDataPart: file,
  });
}

/** Assigns a material with one attachment to the trainee. */
export async function assignLearningMaterial({ admin, trainee }, overrides) {
  const attachment = await uploadFile(
    admin,
    '/admin/learning-attachments',
    'Checklist.txt',
    'Measure lactate',
  );
  const material = await admin.api.put(`/admin/learning-materials/${randomUUID()}`, {
    title: 'Sepsis bundle',
    body: 'Read the checklist.',
    dueAt: dayjs().add(1, 'week').toISOString(),
    userIds: [trainee.id],
    attachmentIds: [attachment.id],
    ...overrides,
  });

  const { assignmentId } = material.learners.find((learner) => learner.userId === trainee.id);
  return { ...material, assignmentId };
}
