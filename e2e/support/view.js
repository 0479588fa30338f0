/** A string matches a whole name; use a pattern for a part of one. */
const named = (name) => ({ name, exact: true });

/** A page or a part of one, reached as a user reaches it: by role and label. */
export class View {
  constructor(root) {
    this.root = root;
  }

  role(role, name) {
    return this.root.getByRole(role, named(name));
  }

  /** Covered screens stay in the page, hidden, so text is looked for only where it shows. */
  text(text) {
    return this.root.getByText(text, { exact: true }).filter({ visible: true });
  }

  button(name) {
    return this.role('button', name);
  }

  field(label) {
    return this.root
      .getByLabel(label, { exact: true })
      .and(this.root.locator('input:visible, textarea:visible'));
  }

  within(role, name) {
    return new View(this.role(role, name));
  }

  press(name) {
    return this.button(name).click();
  }

  tick(name) {
    return this.role('checkbox', name).click();
  }

  select(name) {
    return this.role('radio', name).click();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(String(value));
  }
}
