package reports_test

import (
	"fmt"
	"net/url"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/calendar"
)

func (r *recount) listEnquiries(dates calendar.Range) []*enquiry {
	return slices.DeleteFunc(slices.Clone(r.enquiries), func(candidate *enquiry) bool {
		isInDepartment := r.departmentID == uuid.Nil || slices.ContainsFunc(r.sections, func(teaching *section) bool {
			return r.includes(teaching) && strings.EqualFold(teaching.Course, candidate.Course)
		})
		return !isInDepartment || !containsDate(dates, candidate.CreatedOn)
	})
}

func countConversion(enquiries []*enquiry) (counts ratio) {
	for _, counted := range enquiries {
		counts = counts.add(counted.Status == "converted")
	}
	return counts
}

func (e *enquiry) listGroupKeys() []string {
	keys := []string{"status:" + e.Status, "source:" + e.Source, "course:" + strings.ToLower(e.Course), "staff:" + e.CreatedBy.String()}
	switch e.Status {
	case "lost":
		keys = append(keys, "lost_reason:"+strings.ToLower(e.LostReason))
	case "converted":
		intervalStarts := []int{31, 15, 8, 1, 0}
		index := slices.IndexFunc(intervalStarts, func(start int) bool { return e.ConvertedOn.DaysSince(e.CreatedOn) >= start })
		keys = append(keys, fmt.Sprint("time_to_convert:", intervalStarts[index]))
	}
	return keys
}

func computeMedianDaysToConvert(enquiries []*enquiry) *float64 {
	var dayCounts []int
	for _, counted := range enquiries {
		if counted.Status == "converted" {
			dayCounts = append(dayCounts, counted.ConvertedOn.DaysSince(counted.CreatedOn))
		}
	}
	if len(dayCounts) == 0 {
		return nil
	}
	slices.Sort(dayCounts)
	return new(float64(dayCounts[(len(dayCounts)-1)/2]+dayCounts[len(dayCounts)/2]) / 2)
}

func (r *recount) checkEnquiries() {
	enquiries, previous := r.listEnquiries(r.dates), countConversion(r.listEnquiries(r.dates.Previous()))
	report := apitest.Decode[api.EnquiryReport](r.Admin.Get("/reports/enquiries" + r.formatQuery()))

	assert.Equal(r.t, countConversion(enquiries), ratio{report.ConvertedCount, report.Total})
	assert.Equal(r.t, countConversion(enquiries).computePercentage(), report.ConversionRate)
	assert.Equal(r.t, previous.Total, report.PreviousTotal)
	assert.Equal(r.t, previous.computePercentage(), report.PreviousConversionRate)
	assert.Equal(r.t, computeMedianDaysToConvert(enquiries), report.MedianDaysToConvert)

	expected, actual := map[string]ratio{}, map[string]ratio{}
	for _, counted := range enquiries {
		for _, key := range counted.listGroupKeys() {
			expected[key] = expected[key].add(counted.Status == "converted")
		}
	}
	for _, group := range report.Groups {
		actual[string(group.Dimension)+":"+group.Key] = ratio{group.ConvertedCount, group.Count}
		path := fmt.Sprintf("/reports/enquiries/rows%s&dimension=%s&key=%s", r.formatQuery(), group.Dimension, url.QueryEscape(group.Key))
		assert.Len(r.t, listAllRows[api.EnquiryReportRow](r.Admin, path), group.Count, path)
	}
	assert.Equal(r.t, expected, actual)
}

func (r *recount) checkAdmissions() {
	expected := map[string]int{"total": 0, "previous": 0}
	for _, admitted := range r.students {
		first := admitted.Memberships[0]
		if r.includes(first.Section) && containsDate(r.dates, first.From) {
			expected["total"]++
			expected[first.From.String()]++
			expected[first.Section.Course]++
		}
		if r.includes(first.Section) && containsDate(r.dates.Previous(), first.From) {
			expected["previous"]++
		}
		if enrolled := admitted.getSectionOn(r.dates.To); enrolled != nil && r.includes(enrolled) {
			expected[fmt.Sprint(enrolled.DepartmentID, enrolled.Year)]++
		}
	}

	report := apitest.Decode[api.AdmissionReport](r.Admin.Get("/reports/admissions" + r.formatQuery()))
	actual := map[string]int{"total": report.Total, "previous": report.PreviousTotal}
	for _, day := range report.Days {
		if day.Count > 0 {
			actual[day.Date.String()] = day.Count
		}
	}
	for _, group := range report.ByCourse {
		actual[group.Course] = group.Count
		assert.Len(r.t, listAllRows[api.ReportStudent](r.Admin, "/reports/admissions/rows"+r.formatQuery()+"&course="+url.QueryEscape(group.Course)), group.Count)
	}
	for _, group := range report.Enrolment {
		actual[fmt.Sprint(group.DepartmentID, group.Year)] = group.Count
		path := fmt.Sprintf("/reports/enrolment/rows?date=%s&departmentId=%s&year=%d", r.dates.To, group.DepartmentID, group.Year)
		assert.Len(r.t, listAllRows[api.ReportStudent](r.Admin, path), group.Count)
	}
	assert.Equal(r.t, expected, actual)
	assert.Len(r.t, report.Days, r.dates.DayCount())
}
