package demo

import "strings"

var rareFirstNamesByGender = map[string][]string{
	"female": strings.Fields(`Aadhya Aahana Aaliyah Aanchal Aanya Aaradhya Abigail Afreen Akshara Amrita Anika Apoorva Avni Bela Chitra
		Damini Deepa Esha Farida Garima Hema Indira Ira Jyoti Kiara Leena Madhuri Mira Naina Oviya Pallavi Radhika Ruth Saanvi
		Simran Tara Trisha Urvi Vaani Yashika`),
	"male": strings.Fields(`Aadesh Aadil Aakash Aalok Aamir Aaron Abhay Abhinav Advait Ajay Amit Anand Ashwin Balaji Chetan Daniel
		Dhruv Eshan Faisal Girish Hari Ishaan Jatin Kabir Lokesh Mihir Neel Om Parth Raghav Ritvik Sahil Samuel Tejas Umesh
		Vedant Vihaan Wasim Yusuf Zaid`),
}

// pickFirstName gives a quarter of the students a rarer name, so a list sorted by name has no long runs at its top.
func pickFirstName(student Student) string {
	if student.ID[0]%4 != 0 {
		return student.FirstName
	}
	names := rareFirstNamesByGender[student.Gender]
	return names[int(student.ID[1])%len(names)]
}
