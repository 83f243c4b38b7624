import { getButton, getFixturePath, getViewport, openApp, openInEditor } from './support/app';
import {
  getProjectCards,
  getRecordingRows,
  listStoredFiles,
  openProjectOptions,
} from './support/library';
import { expect, test } from './support/test';

test('Acceptance check 1: Empty library', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('No projects yet')).toBeVisible();
  for (const name of ['Import Video', 'Import Image', 'Start Live Camera']) {
    await expect(getButton(page, name)).toBeVisible();
  }
  await expect(page.getByText(/sign|log in|account/i)).toHaveCount(0);
});

test('Acceptance check 12: Delete', async ({ page }) => {
  await openInEditor(page, getFixturePath('import/1080p.mp4'));
  await getButton(page, 'Back').click();
  expect(await listStoredFiles(page, '/data/media')).toHaveLength(1);

  await openProjectOptions(page);
  await getButton(page, 'Delete project').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect.poll(() => listStoredFiles(page, '/data')).toEqual([]);
});

test('deleting a project keeps its recording, even after a ticked box was cancelled', async ({
  page,
}) => {
  await openApp(page, 'oneRecording');
  await openProjectOptions(page);
  await getButton(page, 'Delete project').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Cancel').click();

  await openProjectOptions(page);
  await getButton(page, 'Delete project').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(getRecordingRows(page)).toHaveCount(1);
});

test("ticking the box deletes the project's recording too", async ({ page }) => {
  await openApp(page, 'oneRecording');
  await openProjectOptions(page);
  await getButton(page, 'Delete project').click();
  await page.getByRole('checkbox', { name: 'Also delete its recording' }).click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(getRecordingRows(page)).toHaveCount(0);
});

test('a name of 1 to 80 characters is accepted, and survives a relaunch', async ({ page }) => {
  async function submitName(name: string) {
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await getButton(page, 'Save').click();
  }
  const title = `'); DROP TABLE projects; --`.padEnd(80, 'é');
  await openApp(page, 'oneRecording');
  await openProjectOptions(page);
  await getButton(page, 'Rename').click();

  await submitName('   ');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await submitName(`${title}x`);
  await expect(page.getByText('Use 80 characters or fewer.')).toBeVisible();
  await submitName(title);
  await expect(getProjectCards(page)).toContainText(title);

  await page.reload();
  await expect(getProjectCards(page)).toContainText(title);
});

test('a duplicate appears first in the grid', async ({ page }) => {
  await openApp(page, 'oneRecording');
  await openProjectOptions(page);
  await getButton(page, 'Duplicate').click();
  await expect(page.getByRole('button', { name: /^Through ball copy, Video, 0:08/ })).toBeVisible();
  const [original, duplicate] = await Promise.all(
    [/^Through ball, Video/, /^Through ball copy/].map(name =>
      page.getByRole('button', { name }).boundingBox(),
    ),
  );
  expect(duplicate!.x).toBeLessThan(original!.x);
});

test('a double tap on Start Live Camera creates one project', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Start Live Camera').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await getViewport(page).waitFor();
  await getButton(page, 'Back').click();
  await expect(getProjectCards(page)).toHaveCount(1);
});

test('with 1,000 projects only a screenful is rendered, and recordings are one tap away', async ({
  page,
}) => {
  await openApp(page, 'projects1000');
  await getProjectCards(page).first().waitFor();
  expect(await getProjectCards(page).count()).toBeLessThan(40);
  await page.getByRole('tab', { name: 'Recordings, 100' }).click();
  await expect(getRecordingRows(page).first()).toBeInViewport();
});

test('search finds the oldest of 1,000 projects', async ({ page }) => {
  await openApp(page, 'projects1000');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('back 1000');
  await expect(getProjectCards(page)).toHaveText([/Back four 1000/]);
});

test("Android's Back closes the top sheet", async ({ page }) => {
  await openApp(page, 'oneRecording');
  await getButton(page, 'New project').click();
  await getButton(page, 'Import Image').click();
  await expect(page.getByRole('dialog', { name: 'Import image' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a database that fails to open loses nothing, and opens on retry', async ({ page }) => {
  await openApp(page, 'oneRecording', 'databaseFailsOnce');
  await expect(page.getByText("Can't open your library")).toBeVisible();
  expect(await listStoredFiles(page, '/data')).toHaveLength(4);
  await getButton(page, 'Try again').click();
  await expect(getProjectCards(page)).toHaveCount(1);
});

test('a screen that crashes offers the way back to the library', async ({ page }) => {
  await openApp(page, 'oneRecording', 'playerCrash');
  await getRecordingRows(page).click();
  await getButton(page, 'Back to library').click();
  await expect(getProjectCards(page)).toBeVisible();
});

test('a launch after a kill says that the recording was recovered', async ({ page }) => {
  await openApp(page, 'killedWhileRecording');
  await expect(page.getByRole('alertdialog', { name: 'Recording recovered' })).toContainText(
    '0:08',
  );
});

test('a recording that could not be recovered is reported, and can be deleted', async ({
  page,
}) => {
  await openApp(page, 'killedBeforeFirstFrame');
  const notice = page.getByRole('alertdialog', { name: "A recording couldn't be saved" });
  await notice.getByTestId('recording-row').click();
  await getButton(page, 'Delete recording').click();
  await getButton(page, 'Delete').click();
  await expect(getProjectCards(page)).toBeVisible();
  await expect(getRecordingRows(page)).toHaveCount(0);
});
