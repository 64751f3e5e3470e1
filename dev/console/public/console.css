:root {
  color-scheme: light dark;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
body {
  max-width: 52rem;
  margin: 2rem auto;
  padding: 0 1rem;
}
h1 {
  color: light-dark(#028578, #5eead9);
}
h2 {
  margin-top: 0;
  font-size: 1.1rem;
}
section,
form {
  margin-bottom: 1rem;
  padding: 1.25rem;
  border: 1px solid #8884;
  border-radius: 1rem;
}
table {
  width: 100%;
  border-collapse: collapse;
  text-align: start;
}
th {
  text-align: start;
}
td {
  padding: 0.3rem 0.5rem 0.3rem 0;
}
td:not(:first-child) {
  font-family: ui-monospace, monospace;
  user-select: all;
}
label {
  display: grid;
  gap: 0.2rem;
  margin-bottom: 0.75rem;
}
input,
select,
textarea {
  padding: 0.5rem;
  border: 1px solid #8888;
  border-radius: 0.5rem;
  font: inherit;
}
button {
  padding: 0.55rem 1.25rem;
  border: 0;
  border-radius: 2rem;
  background: #028578;
  color: #fff;
  font: inherit;
  cursor: pointer;
}
