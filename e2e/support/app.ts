import { expect, type Locator, type Page } from '@playwright/test';
import { goodReplyOf, type LoginRequest, type Turn } from '@stationsklar/core';

type Name = string | RegExp;
type Mode = 'Erst sprechen' | 'Nur hören';

/** Finds things as a learner or her screen reader does: by role and German label. */
class View {
  constructor(readonly root: Locator) {}

  role = (role: Parameters<Page['getByRole']>[0], name?: Name) =>
    this.root.getByRole(role, { name, exact: true });
  button = (name: Name) => this.role('button', name);
  heading = (name: Name) => this.role('heading', name);
  field = (label: string) => this.role('textbox', label);
  alert = (text: Name) => this.role('alert').filter({ hasText: text });
  text = (text: Name) => this.root.getByText(text, { exact: true }).filter({ visible: true });
  /** A button of several lines, by one of them. */
  row = (line: Name) =>
    this.role('button').filter({ has: this.root.page().getByText(line, { exact: true }) });
  toggle = (title: string) => this.role('switch').filter({ hasText: title });
  tap = (name: Name) => this.button(name).click();

  async submit(values: Record<string, string>, buttonName: string) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
    await this.tap(buttonName);
  }
}

export class App extends View {
  constructor(readonly page: Page) {
    super(page.locator('body'));
  }

  dialog = (title: string) => new View(this.role('dialog', title));
  choices = () => this.role('group', 'Antworten').getByRole('button');
  choose = (text: string) => new View(this.role('group', 'Antworten')).tap(text);
  openTab = (name: 'Start' | 'Üben' | 'Prüfung' | 'Fortschritt' | 'Profil') => this.role('tab', name).click();
  expectHome = () => expect(this.role('img', /^Tagesziel:/)).toBeVisible();

  /** Also stands for killing the app and opening it again. */
  launch = () => this.page.goto('/');

  /** Taps one row after the other. */
  async open(...lines: Name[]) {
    for (const line of lines) await this.row(line).click();
  }

  async openSettings(...lines: Name[]) {
    await this.openTab('Profil');
    await this.open('Einstellungen', ...lines);
  }

  submitLogin = ({ email, password }: LoginRequest) =>
    this.submit({ 'E-Mail-Adresse': email, Passwort: password }, 'Anmelden');

  async signIn(login: LoginRequest) {
    await this.launch();
    await this.tap('Anmelden');
    await this.submitLogin(login);
    await this.expectHome();
  }

  async register({ email, password }: LoginRequest) {
    await this.launch();
    await this.tap('Konto erstellen');
    await this.role('checkbox').click();
    await this.submit({ 'E-Mail-Adresse': email, Passwort: password }, 'Konto erstellen');
  }

  async startConversation(module: { title: string }, dialogue: { title: string }, mode?: Mode) {
    await this.open(module.title, dialogue.title);
    if (mode) await this.toggle(mode).click();
    await this.tap('Gespräch starten');
  }

  /** Starts Part 1 of the case. */
  async startSimulation(examCase: { title: string }, mode?: Mode) {
    await this.openTab('Prüfung');
    await this.open(examCase.title);
    if (mode) await this.toggle(mode).click();
    await this.tap('Simulation starten');
  }

  /** Answers turns of a simulation, which moves on by itself. */
  async answer(turns: Turn[], pick = goodReplyOf) {
    for (const turn of turns) await this.choose(pick(turn).text);
  }

  /** Answers turns that get feedback. */
  async converse(turns: Turn[], pick = goodReplyOf) {
    for (const turn of turns) {
      await this.choose(pick(turn).text);
      await this.next();
    }
  }

  /** Leaves the feedback for the next step. */
  async next() {
    await this.tap('Weiter');
    await expect(this.button('Weiter')).toBeHidden();
  }

  /** Rounds are shuffled. This tells which of the items is being asked, by the lines that it shows. */
  async asked<T>(items: T[], linesOf: (item: T) => string[]) {
    const plain = (text: string) =>
      text
        .replace(/\u00AD/g, '')
        .replace(/\s+/g, ' ')
        .trim();
    let shown: T[];
    await expect(async () => {
      const lines = (await this.role('main').innerText()).split('\n').map(plain);
      shown = items.filter((item) => linesOf(item).every((line) => lines.includes(plain(line))));
      expect(shown).toHaveLength(1);
    }).toPass({ timeout: 20_000, intervals: [50] });
    return shown[0];
  }
}
