import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { assignLearningMaterial, setPickedFile } from '../../../../tests/support/documentFixtures';
import { renderApp, restartApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import {
  confirmDialog,
  enterText,
  pressButton,
  pressControl,
} from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program;

beforeEach(async () => {
  program = await createTraineeProgram();
});

function completeAssignment({ assignmentId }, note) {
  return program.trainee.api.post(`/learning-assignments/${assignmentId}/complete`, { note });
}

function loadAssignment(id) {
  return program.trainee.api.get(`/learning-assignments/${id}`);
}

describe('the learner', () => {
  function renderAssignment({ assignmentId }) {
    return renderApp(program.trainee, {
      route: ROUTE_NAMES.learningAssignment,
      params: { id: assignmentId },
    });
  }

  test('marks an assignment complete with a note', async () => {
    const material = await assignLearningMaterial(program);
    await renderAssignment(material);

    await enterText('Note (optional)', 'Useful');
    await pressButton('Mark complete');

    await screen.findByText('Marked complete');
    expect(await loadAssignment(material.assignmentId)).toMatchObject({
      status: 'complete',
      note: 'Useful',
    });
  });

  test('reviews a completed assignment read-only', async () => {
    const material = await assignLearningMaterial(program);
    await completeAssignment(material, 'Useful');

    await renderAssignment(material);

    expect(await screen.findByText('Useful')).toBeOnTheScreen();
    expect(screen.queryByText('Mark complete')).toBeNull();
  });

  test('reads an attachment offline without having opened the assignment', async () => {
    const { assignmentId } = await assignLearningMaterial(program);
    const { device } = await renderApp(program.trainee);
    await waitUntilCached(device, `/learning-assignments/${assignmentId}`);
    await waitFor(() => expect(device.fileStore.files.size).toBe(1));
    act(() => device.networkMonitor.setConnected(false));

    (await restartApp(device)).openRoute(ROUTE_NAMES.learningAssignment, { id: assignmentId });
    await pressButton(/^Checklist.*On this phone/);

    expect(await screen.findByText('Measure lactate')).toBeOnTheScreen();
  });

  test('keeps the note when completion fails offline', async () => {
    const { device } = await renderAssignment(await assignLearningMaterial(program));
    await enterText('Note (optional)', 'Useful');
    act(() => device.networkMonitor.setConnected(false));

    await pressButton('Mark complete');

    await screen.findByText(/This needs a connection/);
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Useful');
  });

  test('opens a web address from the instructions', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderAssignment(
      await assignLearningMaterial(program, { body: 'See https://example.org/sepsis.' }),
    );

    await pressControl('link', /example\.org/);

    expect(openUrl).toHaveBeenCalledWith('https://example.org/sepsis');
  });
});

describe('an administrator', () => {
  function renderMaterials() {
    return renderApp(program.admin, { route: ROUTE_NAMES.learningMaterials });
  }

  async function openEditForm() {
    const material = await assignLearningMaterial(program);
    await renderMaterials();
    await pressButton(/Sepsis bundle/);
    await pressButton('Edit');
    return material;
  }

  test('assigns a material with an attachment to a group', async () => {
    const { device } = await renderMaterials();
    await pressButton('New assignment');
    await enterText('Title', 'Safe handoffs');
    await enterText('Instructions', 'Use the checklist.');
    setPickedFile(device, 'Checklist.txt', 'Read back the plan');
    await pressButton('Add file');
    await screen.findByText('Checklist');
    await pressButton(/^Assign to/);
    await pressControl('checkbox', 'Trainees');
    await pressButton(/^Done/);

    await pressButton('Assign');

    await screen.findByText('0 of 1 finished');
    const { items } = await program.trainee.api.get('/tasks?type=learning');
    expect(await loadAssignment(items[0].id)).toMatchObject({
      title: 'Safe handoffs',
      attachments: [{ name: 'Checklist.txt' }],
    });
  });

  test('sees what an empty form lacks', async () => {
    await renderApp(program.admin, { route: ROUTE_NAMES.learningMaterialForm });

    await pressButton('Assign');

    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one person')).toBeOnTheScreen();
  });

  test('sees who has finished, and their note', async () => {
    const peer = await program.addTrainee('Li Wen');
    const material = await assignLearningMaterial(program, {
      userIds: [program.trainee.id, peer.id],
    });
    await completeAssignment(material, 'Useful');
    await renderMaterials();

    await pressButton(/Sepsis bundle/);

    expect(await screen.findByText('Useful')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 finished')).toBeOnTheScreen();
  });

  test('sees an edited title on the material', async () => {
    await openEditForm();
    await enterText('Title', 'Septic shock');

    await pressButton('Save');

    expect(await screen.findByText('Septic shock')).toBeOnTheScreen();
  });

  test('removes an attachment from the learner’s assignment', async () => {
    const { assignmentId } = await openEditForm();
    await pressButton('Remove Checklist');

    await pressButton('Save');

    await screen.findByText('Assignment saved');
    expect((await loadAssignment(assignmentId)).attachments).toEqual([]);
  });

  test('is warned before replacing a concurrent edit', async () => {
    const material = await assignLearningMaterial(program, { attachmentIds: [] });
    await renderApp(program.admin, {
      route: ROUTE_NAMES.learningMaterialForm,
      params: { id: material.id },
    });
    await enterText('Title', 'Septic shock');
    await program.admin.api.put(`/admin/learning-materials/${material.id}`, {
      ...material,
      userIds: [program.trainee.id],
    });

    await pressButton('Save');
    await screen.findByText(/changed while you were editing/);
    await screen.findByRole('button', { name: 'Save', busy: false });
    await pressButton('Save');

    expect(await screen.findByText('Assignment saved')).toBeOnTheScreen();
  });

  test('deletes a material that nobody has finished', async () => {
    await assignLearningMaterial(program);
    await renderMaterials();
    await pressButton(/Sepsis bundle/);

    await pressButton('Delete assignment');
    await confirmDialog('Delete');

    expect(await screen.findByText('No learning assignments yet')).toBeOnTheScreen();
  });
});
