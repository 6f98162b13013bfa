components:
  schemas:
    Institution:
      type: object
      required: [id, name, academicYear, academicYearStart, academicYearEnd, timeZone, currency, numberLocale, attendanceTarget, version, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, example: Lakeside College }
        academicYear: { type: string, example: 2026-27 }
        academicYearStart: { type: string, format: date, example: '2026-06-01' }
        academicYearEnd: { type: string, format: date, example: '2027-05-31' }
        timeZone: { type: string, example: Asia/Kolkata }
        currency: { type: string, example: INR }
        numberLocale: { type: string, description: The BCP 47 locale that formats numbers., example: en-IN }
        attendanceTarget: { type: integer, example: 75 }
        version: { $ref: '#/components/schemas/Version' }
        createdAt: { $ref: '#/components/schemas/Instant' }
