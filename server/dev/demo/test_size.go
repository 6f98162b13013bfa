package demo

// TestSize is the smallest college that has a record of every kind.
var TestSize = Size{SectionCount: 5, StudentsPerSection: 6, FacultyCount: 10, AttendanceDayCount: 5, ReceiptCount: 20, EnquiryCount: 20}
