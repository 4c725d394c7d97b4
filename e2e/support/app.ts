import { expect, type Locator, type Page } from '@playwright/test';
import { goodReplyOf, type LoginRequest, type Turn } from '@stationsklar/core';

type Name = string | RegExp;
type Mode = 'Erst sprechen' | 'Nur hören';
type Tab = 'Start' | 'Üben' | 'Prüfung' | 'Fortschritt' | 'Profil';

/** Removes soft hyphens and collapses whitespace. */
function normalizeText(text: string) {
  return text.replaceAll('\u00AD', '').replace(/\s+/g, ' ').trim();
}

/** Polls every 50 ms: `click` alone backs off to 500 ms, which doubles the wait for a double-tap guard. */
async function tapWhenEnabled(target: Locator) {
  const enabledTarget = target.and(target.page().locator(':enabled'));
  await expect
    .poll(() => enabledTarget.count(), { message: `match count of ${enabledTarget}`, intervals: [50] })
    .toBe(1);
  await target.click();
}

/** Locates elements inside `root` by accessibility role and exact German label. */
class View {
  constructor(readonly root: Locator) {}

  getByRole = (role: Parameters<Page['getByRole']>[0], name?: Name) =>
    this.root.getByRole(role, { name, exact: true });
  getButton = (name: Name) => this.getByRole('button', name);
  getHeading = (name: Name) => this.getByRole('heading', name);
  getField = (label: string) => this.getByRole('textbox', label).or(this.getByRole('searchbox', label));
  /** Matches a substring of the alert's text. */
  getAlert = (text: Name) => this.getByRole('alert').filter({ hasText: text });
  getText = (text: Name) => this.root.getByText(text, { exact: true }).filter({ visible: true });
  /** Locates a multi-line button by one complete line of its text. */
  getRow = (line: Name) =>
    this.getByRole('button').filter({ has: this.root.page().getByText(line, { exact: true }) });
  getSwitch = (title: string) => this.getByRole('switch').filter({ hasText: title });
  tapButton = (name: Name) => tapWhenEnabled(this.getButton(name));

  /** Fills the fields that `values` maps by label, then taps `buttonName`. */
  async submitForm(values: Record<string, string>, buttonName: string) {
    for (const [label, value] of Object.entries(values)) await this.getField(label).fill(value);
    await this.tapButton(buttonName);
  }
}

/** Page object for the whole app. */
export class App extends View {
  constructor(readonly page: Page) {
    super(page.locator('body'));
  }

  getDialog = (title: string) => new View(this.getByRole('dialog', title));
  getChoices = () => this.getByRole('group', 'Antworten').getByRole('button');
  selectChoice = (text: string) => new View(this.getByRole('group', 'Antworten')).tapButton(text);
  openTab = (name: Tab) => this.getByRole('tab', name).click();
  expectHome = () => expect(this.getByRole('img', /^Tagesziel:/)).toBeVisible();

  /** Loads the page. A second call is equivalent to killing and restarting the app. */
  launch = () => this.page.goto('/');

  /** Taps the rows that contain `lines`, in order. */
  async tapRows(...lines: Name[]) {
    for (const line of lines) await tapWhenEnabled(this.getRow(line));
  }

  submitLogin = ({ email, password }: LoginRequest) =>
    this.submitForm({ 'E-Mail-Adresse': email, Passwort: password }, 'Anmelden');

  async signIn(login: LoginRequest) {
    await this.launch();
    await this.tapButton('Anmelden');
    await this.submitLogin(login);
    await this.expectHome();
  }

  async registerAccount({ email, password }: LoginRequest) {
    await this.launch();
    await this.tapButton('Konto erstellen');
    await this.getByRole('checkbox').click();
    await this.submitForm({ 'E-Mail-Adresse': email, Passwort: password }, 'Konto erstellen');
  }

  async signOut() {
    await this.openTab('Profil');
    await this.tapButton('Abmelden');
    await expect(this.getButton('Konto erstellen')).toBeVisible();
  }

  async openSettings(...lines: Name[]) {
    await this.openTab('Profil');
    await this.tapRows('Einstellungen', ...lines);
  }

  redeemCode = (code: string) => this.submitForm({ 'Code Ihrer Einrichtung': code }, 'Code einlösen');

  waitForDownload = () => expect(this.getText('Offline verfügbar')).toBeVisible({ timeout: 60_000 });

  /** Opens a module or an exam case, which starts its download, and waits for completion. */
  async openAndWaitForDownload({ title }: { title: string }) {
    await this.tapRows(title);
    await this.waitForDownload();
  }

  /** Closes the current exercise and its module screen. */
  async leaveModule() {
    await this.tapButton('Schließen');
    await this.tapButton('Zurück');
  }

  async startConversation(module: { title: string }, dialogue: { title: string }, mode?: Mode) {
    await this.tapRows(module.title, dialogue.title);
    if (mode) await this.getSwitch(mode).click();
    await this.tapButton('Gespräch starten');
  }

  /** Starts Part 1 of `examCase`. */
  async startSimulation(examCase: { title: string }, mode?: Mode) {
    await this.openTab('Prüfung');
    await this.tapRows(examCase.title);
    if (mode) await this.getSwitch(mode).click();
    await this.tapButton('Simulation starten');
  }

  /** A simulation shows no feedback, so each reply advances to the next turn. */
  async answerSimulationTurns(turns: Turn[], selectReply = goodReplyOf) {
    for (const turn of turns) await this.selectChoice(selectReply(turn).text);
  }

  /** Selects a reply and dismisses its feedback for each of `turns`. */
  async answerConversationTurns(turns: Turn[], selectReply = goodReplyOf) {
    for (const turn of turns) {
      await this.selectChoice(selectReply(turn).text);
      await this.tapContinue();
    }
  }

  /** Taps "Weiter" and waits until the next step has replaced it. */
  async tapContinue() {
    await this.tapButton('Weiter');
    await expect(this.getButton('Weiter')).toBeHidden();
  }

  /** Rounds are shuffled: returns the only one of `items` whose lines from `getLines` are all on screen. */
  async findDisplayedItem<T>(items: T[], getLines: (item: T) => string[]) {
    let matches: T[];
    await expect(async () => {
      const screenLines = (await this.getByRole('main').innerText()).split('\n').map(normalizeText);
      matches = items.filter((item) =>
        getLines(item).every((line) => screenLines.includes(normalizeText(line))),
      );
      expect(matches).toHaveLength(1);
    }).toPass({ timeout: 20_000, intervals: [50] });
    return matches[0];
  }
}
