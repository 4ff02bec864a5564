@tailwind base;
@tailwind components;
@tailwind utilities;

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background-color: rgb(var(--page));
}

#root {
  display: flex;
}
