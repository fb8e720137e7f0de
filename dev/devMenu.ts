import './devMenu.css';

/** The preview's controls. They are plain DOM outside the app's root, so no screen can depend on them. */
export class DevMenu {
  private readonly element = document.createElement('details');

  constructor() {
    this.element.id = 'dev-menu';
    this.element.append(Object.assign(document.createElement('summary'), { textContent: 'Dev' }));
    document.body.append(this.element);
  }

  addAction(label: string, action: () => unknown): void {
    const button = Object.assign(document.createElement('button'), { textContent: label });
    button.addEventListener('click', () => {
      this.element.open = false;
      action();
    });
    this.element.append(button);
  }

  /** The first of `values` is the initial one. */
  addChoice<Value extends string>(
    label: string,
    values: readonly Value[],
    onChange: (value: Value) => unknown,
  ): void {
    const select = document.createElement('select');
    select.append(...values.map((value) => new Option(value)));
    select.addEventListener('change', () => {
      this.element.open = false;
      onChange(select.value as Value);
    });
    const labelElement = Object.assign(document.createElement('label'), { textContent: label });
    labelElement.append(select);
    this.element.append(labelElement);
  }
}
