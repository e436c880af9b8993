/** Returns the one of `projects` whose name equals `name` apart from case and surrounding spaces, or undefined. */
export function findProjectByName(projects, name) {
  const normalizedName = name.trim().toLowerCase();
  return projects.find((project) => project.name.toLowerCase() === normalizedName);
}
