const PAGE_LIMIT = 100;

const commerce = { departmentId: 'commerce', departmentName: 'Commerce', course: 'B.Com' };

/** The last section of the list. The signed-in member teaches it. */
const zoologySection = {
  id: 'zoology-1',
  departmentId: 'biology',
  departmentName: 'Biology',
  course: 'Zoology',
  year: 1,
  name: 'A',
  label: 'Zoology 1 A',
  facultyIds: ['staff-1'],
  studentCount: 7,
  version: 1,
};

function createCommerceSection(name) {
  return { ...zoologySection, ...commerce, id: `commerce-${name}`, name, label: `B.Com 1 ${name}`, facultyIds: [] };
}

/** Fake server routes for a college with `sectionCount` sections: B.Com 1 1, B.Com 1 2 and so on, then zoologySection. */
export function createSectionRoutes(sectionCount) {
  const commerceNames = Array.from({ length: sectionCount - 1 }, (_, index) => String(index + 1));
  const sections = [...commerceNames.map(createCommerceSection), zoologySection];

  function listSections({ params: { q, departmentId, course, facultyId, cursor = 0, limit = PAGE_LIMIT } }) {
    const matches = sections.filter(
      (section) =>
        (!q || section.label.toLowerCase().includes(q)) &&
        (!departmentId || section.departmentId === departmentId) &&
        (!course || section.course === course) &&
        (!facultyId || section.facultyIds.includes(facultyId)),
    );
    const endIndex = Number(cursor) + limit;
    const nextCursor = endIndex < matches.length ? String(endIndex) : null;
    return { items: matches.slice(Number(cursor), endIndex), nextCursor, totalCount: matches.length };
  }

  const courses = [commerce, zoologySection].map(({ course, departmentId, departmentName }) => ({
    name: course,
    departmentId,
    departmentName,
  }));
  return {
    'GET /sections': listSections,
    'GET /sections/zoology-1': zoologySection,
    'GET /courses': { items: courses, nextCursor: null },
  };
}
