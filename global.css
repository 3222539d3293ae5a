@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's reset would paint placeholders a grey that is too faint to read. */
input::placeholder,
textarea::placeholder {
  color: var(--color-muted);
}
