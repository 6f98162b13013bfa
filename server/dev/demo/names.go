package demo

import (
	"fmt"
	"strings"
)

var (
	femaleNames = strings.Fields(`Aditi Ananya Anjali Bhavna Diya Elena Fatima Gauri Grace Harpreet Isha Jaya Kavya Lakshmi Maya
		Meera Nandini Neha Pooja Priya Riya Sana Shreya Sneha Tanvi Uma Vidya Yamini Zara Zoë`)
	maleNames = strings.Fields(`Aarav Aditya Arjun Bilal Chirag Dev Farhan Gautam Harish Imran Joseph Karan Kiran Liam Manoj
		Naveen Omar Pranav Rahul Rohan Sameer Siddharth Suresh Tarun Uday Varun Vikram Vivek Yash Zubin`)
	familyNames = strings.Fields(`Agarwal Ali Banerjee Bhat Bose Chopra Costa D'Souza Desai Dutta Fernandes Ghosh Gill Gupta Hegde
		Iyer Jain Joshi Kapoor Kaur Kulkarni Kumar Mathew Mehta Menon Mishra Muñoz Naidu Nair Pandey Patel Qureshi Reddy Saxena
		Shah Sharma Sheikh Shetty Singh Sinha Thomas Varghese Verma Yadav`)
	streetNames = []string{"Lake View Road", "Station Road", "Mill Lane", "Temple Street", "Hill Road", "Market Road", "Park Avenue"}
)

type person struct {
	FirstName, FamilyName, Gender string
}

func (p person) getFullName() string {
	return p.FirstName + " " + p.FamilyName
}

func (c *College) newPerson() person {
	if c.random.IntN(2) == 0 {
		return person{pickRandom(c, femaleNames), pickRandom(c, familyNames), "female"}
	}
	return person{pickRandom(c, maleNames), pickRandom(c, familyNames), "male"}
}

func (c *College) newPhone() string {
	return fmt.Sprintf("90000 %05d", c.random.IntN(100_000))
}
